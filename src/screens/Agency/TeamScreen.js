import { useTeam } from '../../api/agency';
import ActionBar from '../../components/ActionBar';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Pill from '../../components/Pill';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatMobile, joinParts } from '../../utils/text';
import { ROLES } from './roles';

export default function TeamScreen({ navigation }) {
  const teamQuery = useTeam();
  return (
    <Screen
      title="Users"
      onRefresh={teamQuery.refetch}
      footer={
        <ActionBar
          title="Add a user"
          icon="account-plus-outline"
          onPress={() => navigation.navigate('TeamUser')}
        />
      }
    >
      <QueryContent query={teamQuery}>
        {({ items }) => (
          <>
            <ListCard>
              {items.map(user => (
                <ListRow
                  key={user.id}
                  icon={user.role === 'owner' ? 'crown-outline' : 'account-outline'}
                  title={user.name}
                  subtitle={joinParts(ROLES[user.role].label, formatMobile(user.mobile))}
                  trailing={user.hasPassword ? undefined : <Pill title="Invited" tone="info" />}
                  onPress={
                    user.role === 'owner'
                      ? undefined
                      : () => navigation.navigate('TeamUser', { user })
                  }
                />
              ))}
            </ListCard>
            <Text color="textMuted">
              Users book from your balance. Only you can change markups, branding and users.
            </Text>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
