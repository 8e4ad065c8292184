import { countRemainingQuestions, getQuotaResetTime } from '@domain/ask';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/design-system';
import { useDocument } from '@/services/store';
import { QUOTA_DOCUMENT_ID, quotasCollection } from '../questions';

export function QuotaCaption({ nowMs }: { nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const quota = useDocument(quotasCollection, QUOTA_DOCUMENT_ID);
  const count = countRemainingQuestions(quota ?? undefined, nowMs);

  return (
    <Text variant="caption" color={count > 0 ? 'textSecondary' : 'warning'} align="center">
      {count > 0
        ? t('ask.remaining', { count })
        : t('ask.noneRemaining', { time: format(getQuotaResetTime(nowMs), 'HH:mm') })}
    </Text>
  );
}
