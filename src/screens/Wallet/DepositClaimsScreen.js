import { StyleSheet } from 'react-native';

import { useDepositClaims } from '../../api/wallet';
import AmountRow from '../../components/AmountRow';
import EmptyState from '../../components/EmptyState';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Pill from '../../components/Pill';
import Price, { TradeOnly } from '../../components/Price';
import Screen from '../../components/Screen';
import spacing from '../../constants/spacing';
import { formatIndiaTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { DEPOSIT_METHODS, STATE_PILLS } from './ledgerLabels';

function ClaimRow({ claim }) {
  const method = DEPOSIT_METHODS.find(({ value }) => value === claim.method);
  return (
    <>
      <AmountRow
        icon="bank-transfer-in"
        title={claim.bankReference}
        subtitle={joinParts(method.label, formatIndiaTime(claim.createdAt))}
        amount={<Price paise={claim.amountPaise} isTrade />}
        status={<Pill {...STATE_PILLS[claim.state]} />}
      />
      {Boolean(claim.rejectionReason) && (
        <TradeOnly>
          <Notice tone="error" style={styles.reason}>
            {claim.rejectionReason}
          </Notice>
        </TradeOnly>
      )}
    </>
  );
}

export default function DepositClaimsScreen({ navigation }) {
  const claimsQuery = useDepositClaims();
  const action = { title: 'Claim a deposit', onPress: () => navigation.popTo('DepositClaim') };
  return (
    <Screen title="Deposit claims" isScrollable={false}>
      <PagedList
        query={claimsQuery}
        renderRow={claim => <ClaimRow claim={claim} />}
        emptyState={
          <EmptyState
            icon="bank-transfer-in"
            title="No claims yet"
            message="Claim a cash, IMPS or NEFT payment to add it to your balance."
            action={action}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ reason: { marginBottom: spacing.md } });
