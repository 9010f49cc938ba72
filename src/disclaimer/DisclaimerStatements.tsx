import BadgeCheck from 'lucide-react-native/icons/badge-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { strings } from '../i18n/en';
import { GroupedCard } from '../ui/Card';
import { StatementRow } from '../ui/CardRows';

export function DisclaimerStatements({ tone }: { tone?: 'inset' }): ReactElement {
  const { disclaimer } = strings;
  return (
    <GroupedCard tone={tone}>
      <StatementRow
        icon={NotebookPen}
        title={disclaimer.documentationTitle}
        body={disclaimer.documentationBody}
      />
      <StatementRow icon={BadgeCheck} title={disclaimer.scopeTitle} body={disclaimer.scopeBody} />
      <StatementRow
        icon={ShieldCheck}
        title={disclaimer.privacyTitle}
        body={disclaimer.privacyBody}
      />
    </GroupedCard>
  );
}
