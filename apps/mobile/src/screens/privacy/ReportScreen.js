import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { REPORT_COMMENT_MAX_LENGTH } from '../../api/moderation';
import {
  BackHeader,
  Button,
  EmptyState,
  ErrorText,
  FormField,
  ListCard,
  RadioRow,
  Screen,
} from '../../components/common';
import { DiscardGuard } from '../../components/social/DiscardGuard';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSendReport } from '../../hooks/useModeration';
import { getErrorMessage } from '../../locales/errorMessage';
import { spacing } from '../../styles';

const USER_REASONS = ['name', 'harassment', 'other'];
const GROUP_REASONS = ['name', 'photo', 'harassment', 'other'];

/** Its params are `name`, and either `userId` or `groupId`. */
export function ReportScreen({ navigation, route }) {
  const { name, userId, groupId } = route.params;
  const { t } = useTranslation();
  const report = useSendReport();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { reason: '', comment: '' },
  });
  const reason = useController({
    control,
    name: 'reason',
    rules: { required: t('report.reasonRequired') },
  });
  const submitReport = handleSubmit((values) => report.mutate({ userId, groupId, ...values }));
  const header = <BackHeader title={t('report.title', { name })} />;
  useAnnouncement(report.isSuccess && t('report.sentMessage'));

  function validateComment(comment) {
    const limits = { length: [...comment].length, maxLength: REPORT_COMMENT_MAX_LENGTH };
    return limits.length <= limits.maxLength || t('common.nameTooLong', limits);
  }

  if (report.isSuccess) {
    const footer = <Button label={t('common.done')} onPress={navigation.goBack} />;
    return (
      <Screen header={<BackHeader />} footer={footer}>
        <EmptyState icon="checkmark" title={t('report.sent')} message={t('report.sentMessage')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorText message={report.error && getErrorMessage(report.error)} />
      <Button label={t('report.submit')} isLoading={report.isPending} onPress={submitReport} />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <View role="radiogroup" aria-label={t('report.reasonTitle')}>
        <ListCard title={t('report.reasonTitle')}>
          {(groupId ? GROUP_REASONS : USER_REASONS).map((value) => (
            <RadioRow
              key={value}
              title={t(`report.reasons.${value}`)}
              isSelected={reason.field.value === value}
              onPress={() => reason.field.onChange(value)}
            />
          ))}
        </ListCard>
      </View>
      <ErrorText message={reason.fieldState.error?.message} />
      <FormField
        control={control}
        name="comment"
        rules={{ validate: validateComment }}
        label={t('report.commentLabel')}
        hint={t('report.commentHint')}
        multiline
        style={styles.comment}
      />
      <DiscardGuard isDirty={Boolean(formState.dirtyFields.comment)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 96, paddingVertical: spacing.sm, textAlignVertical: 'top' },
});
