/** Wraps detection stages, and adds up their inferences and time in `totals`. */
export function timeStages(stages) {
  const totals = {
    inferenceCount: 0,
    resizeMs: 0,
    inferenceMs: 0,
    interpretMs: 0,
  };

  function timeStage(totalName, runStage) {
    return (...stageArguments) => {
      const startedAt = performance.now();
      const result = runStage(...stageArguments);
      totals[totalName] += performance.now() - startedAt;
      return result;
    };
  }

  async function runModel(model, rgbBytes) {
    const startedAt = performance.now();
    const outputs = await stages.runModel(model, rgbBytes);
    totals.inferenceMs += performance.now() - startedAt;
    totals.inferenceCount += 1;
    return outputs;
  }

  const timedStages = {
    ...stages,
    resizeCrop: timeStage('resizeMs', stages.resizeCrop),
    runModel,
    interpretFrame: timeStage('interpretMs', stages.interpretFrame),
  };
  return { timedStages, totals };
}
