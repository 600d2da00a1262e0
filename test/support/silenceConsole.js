/** For tests that provoke failures, which the app logs with `console[method]`. */
export function silenceConsole(method) {
  let spy;
  beforeEach(() => {
    spy = jest.spyOn(console, method).mockImplementation(() => {});
  });
  afterEach(() => spy.mockRestore());
}
