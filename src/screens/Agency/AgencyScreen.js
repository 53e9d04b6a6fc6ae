import { useState } from 'react';

import { useAccount } from '../../api/account';
import { useSignOut } from '../../api/auth';
import Column from '../../components/Column';
import ConfirmSheet from '../../components/ConfirmSheet';
import CustomerViewButton from '../../components/CustomerViewButton';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useIsTradePriceHidden } from '../../store/preferences';
import AgencyProfile from './AgencyProfile';

// A row that `isTrade` is hidden in customer view.
const SECTIONS = {
  Business: [
    {
      route: 'Earnings',
      title: 'Earnings',
      subtitle: 'Markup and commission by month',
      icon: 'chart-bar',
      isOwnerOnly: true,
      isTrade: true,
    },
    {
      route: 'Markups',
      title: 'Default markups',
      subtitle: 'What you add to each product',
      icon: 'percent-outline',
      isOwnerOnly: true,
      isTrade: true,
    },
    {
      route: 'SavedCustomers',
      title: 'Saved customers',
      subtitle: 'Travellers and GST profiles',
      icon: 'account-star-outline',
    },
    {
      route: 'Export',
      title: 'Export to Excel',
      subtitle: 'Ledger and invoice register',
      icon: 'tray-arrow-down',
      isTrade: true,
    },
  ],
  'Your agency': [
    {
      route: 'Branding',
      title: 'Logo and invoice header',
      subtitle: 'On every ticket and invoice',
      icon: 'palette-outline',
      isOwnerOnly: true,
    },
    {
      route: 'Team',
      title: 'Users',
      subtitle: 'Staff and corporate bookers',
      icon: 'account-group-outline',
      isOwnerOnly: true,
    },
    {
      route: 'Kyc',
      title: 'KYC',
      subtitle: 'PAN and GST documents',
      icon: 'shield-check-outline',
      isOwnerOnly: true,
    },
  ],
  Account: [
    { route: 'ChangePassword', title: 'Change password', icon: 'lock-outline' },
    { route: 'About', title: 'About Safardesk', icon: 'information-outline' },
    { route: 'Deletion', title: 'Delete my data', icon: 'delete-outline' },
  ],
};

function SignOutRow() {
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="logout"
          tone="error"
          title="Sign out"
          label="Sign out"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title="Sign out?"
          message="Tickets saved on this phone are removed. Your bookings stay in your account."
          confirmTitle="Sign out"
          isDanger
          isLoading={signOut.isPending}
          onConfirm={signOut.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export default function AgencyScreen({ navigation }) {
  const accountQuery = useAccount();
  const isTradePriceHidden = useIsTradePriceHidden();
  const isOwner = accountQuery.data?.user.role === 'owner';
  const isShown = row => (isOwner || !row.isOwnerOnly) && !(row.isTrade && isTradePriceHidden);
  const sections = Object.entries(SECTIONS).filter(([, rows]) => rows.some(isShown));

  return (
    <Screen
      title="Agency"
      isTab
      isHero
      actions={<CustomerViewButton />}
      headerContent={accountQuery.data && <AgencyProfile {...accountQuery.data} />}
      onRefresh={accountQuery.refetch}
    >
      <QueryContent query={accountQuery}>
        {() =>
          sections.map(([sectionTitle, rows]) => (
            <Column key={sectionTitle} gap="sm">
              <Text role="heading" variant="overline" color="textMuted">
                {sectionTitle}
              </Text>
              <ListCard>
                {rows.filter(isShown).map(({ route, title, subtitle, icon }) => (
                  <ListRow
                    key={route}
                    label={title}
                    title={title}
                    subtitle={subtitle}
                    icon={icon}
                    onPress={() => navigation.navigate(route)}
                  />
                ))}
              </ListCard>
            </Column>
          ))
        }
      </QueryContent>
      <SignOutRow />
    </Screen>
  );
}
