import { NoticeBanner } from '../../components/common/NoticeBanner';
import { Section } from '../../components/common/Section';
import { StackScreenLayout } from '../../components/common/StackScreenLayout';
import { CameraFacingSetting } from '../../components/settings/CameraFacingSetting';
import { GuidanceSettings } from '../../components/settings/GuidanceSettings';
import { IntervalSetting } from '../../components/settings/IntervalSetting';
import { ResetSetting } from '../../components/settings/ResetSetting';
import { SettingsFooter } from '../../components/settings/SettingsFooter';
import { SpeechRateSetting } from '../../components/settings/SpeechRateSetting';
import { ToolLinks } from '../../components/settings/ToolLinks';
import { phrases, settingsStrings } from '../../constants/strings';
import { useServices } from '../../context/ServicesContext';
import { useFeedbackCleanup } from '../../hooks/useFeedbackCleanup';
import { useRecordFields } from '../../hooks/useRecordFields';
import { useSaveFailure } from '../../hooks/useSaveFailure';

export function SettingsScreen() {
  const fields = useRecordFields(useServices().settings);
  const hasSaveFailed = useSaveFailure();
  useFeedbackCleanup();

  return (
    <StackScreenLayout
      title={settingsStrings.title}
      headerAccessory={
        hasSaveFailed && <NoticeBanner text={phrases.saveFailed} />
      }
    >
      <Section title={settingsStrings.scanningSection}>
        <IntervalSetting {...fields.intervalSeconds} />
        <CameraFacingSetting {...fields.cameraFacing} />
      </Section>
      <Section title={settingsStrings.speechSection}>
        <SpeechRateSetting {...fields.speechRate} />
      </Section>
      <Section title={settingsStrings.guidanceSection}>
        <GuidanceSettings cameraFacing={fields.cameraFacing.value} />
      </Section>
      <Section title={settingsStrings.moreSection}>
        <ToolLinks />
      </Section>
      <ResetSetting />
      <SettingsFooter />
    </StackScreenLayout>
  );
}
