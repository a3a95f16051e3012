import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  createReportSchema,
  getDefaultValues,
  toReportOptions,
} from '../../features/report/reportForm';
import { useReportBuild } from '../../features/report/useReportBuild';
import { useSetting } from '../../shared/database/databaseHooks';
import { IS_RESTORING } from '../../shared/database/sharedSettings';
import type { AppScreenProps } from '../../shared/navigation/routes';
import { useToday } from '../../shared/services/useNow';
import { SPACING } from '../../shared/theme/metrics';
import { AppText } from '../../shared/ui/AppText';
import { Button } from '../../shared/ui/Button';
import { Card } from '../../shared/ui/Card';
import { EmptyState } from '../../shared/ui/EmptyState';
import { FieldError } from '../../shared/ui/fields/Field';
import { Screen } from '../../shared/ui/Screen';
import { BuildProgress } from '../../widgets/report/BuildProgress';
import { RangeFields } from '../../widgets/report/RangeFields';
import { SectionSwitches } from '../../widgets/report/SectionSwitches';

export const ShareReportScreen = ({ navigation }: AppScreenProps<'ShareReport'>) => {
  const { t } = useTranslation('report');
  const today = useToday();
  const isRestoring = useSetting(IS_RESTORING);
  const { startBuild, progress, hasFailed } = useReportBuild(file =>
    navigation.navigate('ReportPreview', file),
  );
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(today),
    resolver: yupResolver(createReportSchema(today)),
    mode: 'onChange',
  });

  if (isRestoring || progress !== null) {
    return (
      <Screen title={t('title')}>
        <Card>
          {progress === null ? (
            <EmptyState
              icon="download"
              title={t('restoring.title')}
              message={t('restoring.message')}
            />
          ) : (
            <BuildProgress fraction={progress} />
          )}
        </Card>
      </Screen>
    );
  }

  const footer = (
    <>
      <FieldError
        message={formState.errors.sections?.message ?? (hasFailed ? t('form.failed') : undefined)}
      />
      <Button
        icon="file-text"
        label={t('form.submit')}
        isDisabled={isRestoring === undefined}
        onPress={handleSubmit(values => startBuild(toReportOptions(values, today)))}
      />
    </>
  );
  return (
    <Screen title={t('title')} footer={footer}>
      <AppText color="textSecondary" style={styles.introduction}>
        {t('form.introduction')}
      </AppText>
      <RangeFields control={control} />
      <SectionSwitches control={control} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: SPACING.xl },
});
