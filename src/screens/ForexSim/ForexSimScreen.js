import { useState } from 'react';

import { useForexSimRequests } from '../../api/forexSim';
import ActionBar from '../../components/ActionBar';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Pill from '../../components/Pill';
import Screen from '../../components/Screen';
import { getCountryName } from '../../utils/countries';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { describeItem, KIND_ICONS, STATUS_PILLS } from './labels';
import RequestSheet from './RequestSheet';

export default function ForexSimScreen({ navigation }) {
  const requestsQuery = useForexSimRequests();
  const [openRequestId, setOpenRequestId] = useState(null);
  const openRequest = requestsQuery.data?.pages
    .flatMap(page => page.items)
    .find(request => request.id === openRequestId);

  const renderRow = request => (
    <ListRow
      icon={KIND_ICONS[request.kind]}
      title={describeItem(request)}
      subtitle={joinParts(
        formatDate(request.travelDate, 'D MMM'),
        request.recipientName,
        getCountryName(request.country),
      )}
      trailing={<Pill {...STATUS_PILLS[request.status]} />}
      onPress={() => setOpenRequestId(request.id)}
    />
  );

  return (
    <Screen
      title="Forex and SIM"
      isScrollable={false}
      footer={
        <ActionBar
          title="New request"
          icon="plus"
          onPress={() => navigation.navigate('NewForexSim')}
        />
      }
    >
      <PagedList
        query={requestsQuery}
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            title="No requests yet"
            message="Have foreign currency or a SIM card delivered to your customer’s door."
          />
        }
      />
      {openRequest && <RequestSheet request={openRequest} onClose={() => setOpenRequestId(null)} />}
    </Screen>
  );
}
