import AgencyAvatar from '../../components/AgencyAvatar';
import Column from '../../components/Column';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { joinParts } from '../../utils/text';
import { ROLES } from './roles';

const STATUS_PILLS = {
  active: { title: 'Verified', tone: 'success', icon: 'check-decagram' },
  pending_kyc: { title: 'KYC pending', tone: 'warning' },
  suspended: { title: 'Suspended', tone: 'error' },
};

/** The agency and the signed-in user, in the header of the Agency tab. */
export default function AgencyProfile({ user, agency }) {
  return (
    <Row gap="lg">
      <AgencyAvatar size={64} />
      <Column gap="xs" align="flex-start" isFlexible>
        <Text variant="heading" color="textInverse" numberOfLines={2}>
          {agency.name}
        </Text>
        <Text variant="caption" color="textMutedInverse" numberOfLines={1}>
          {joinParts(user.name, ROLES[user.role].label)}
        </Text>
        <Pill {...STATUS_PILLS[agency.kycStatus]} />
      </Column>
    </Row>
  );
}
