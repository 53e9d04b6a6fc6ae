import { useBankAccount } from '../../api/wallet';
import Column from '../../components/Column';
import CopyButton from '../../components/CopyButton';
import FormCard from '../../components/FormCard';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';

function CopyableRow({ label, value }) {
  return (
    <Row>
      <Column isFlexible>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant="heading" selectable>
          {value}
        </Text>
      </Column>
      <CopyButton name={label} text={value} color="accentText" />
    </Row>
  );
}

export default function BankAccountCard() {
  return (
    <QueryContent query={useBankAccount()} skeleton={<CardsSkeleton cardCount={1} />}>
      {account => (
        <FormCard title="Pay into this account" icon="bank-outline" gap="sm">
          <CopyableRow label="Account name" value={account.accountName} />
          <CopyableRow label="Account number" value={account.accountNumber} />
          <CopyableRow label="IFSC" value={account.ifsc} />
          <Text color="textMuted">{account.bankName}</Text>
        </FormCard>
      )}
    </QueryContent>
  );
}
