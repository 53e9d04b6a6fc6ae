import { useState } from 'react';

import { useEarnings } from '../../api/reports';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Price from '../../components/Price';
import PriceRow from '../../components/PriceRow';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import { CardsSkeleton } from '../../components/Skeleton';
import Text from '../../components/Text';
import PRODUCTS from '../../constants/products';
import { formatCount } from '../../utils/text';
import EarningsChart, { formatMonth, getEarnedPaise } from './EarningsChart';

function LegendRow({ color, ...priceProps }) {
  return (
    <Row>
      <Icon name="square-rounded" size={14} color={color} />
      <Column isFlexible>
        <PriceRow isTrade {...priceProps} />
      </Column>
    </Row>
  );
}

function Breakdown({ title, rows, describeKey }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard role="group" aria-label={title}>
        {rows.map((row, index) => (
          <ListRow
            key={index}
            {...describeKey(row.key)}
            subtitle={formatCount(row.bookingCount, 'booking')}
            trailing={<Price paise={getEarnedPaise(row)} isTrade />}
          />
        ))}
      </ListCard>
    </>
  );
}

function EarningsReport({ report, onSelectMonth }) {
  const total = report.months.find(row => row.key === report.month);
  const emptyState = (
    <EmptyState
      icon="chart-bar"
      title="No earnings in this month"
      message="Markup and commission show here once a booking is confirmed."
    />
  );

  if (report.months.every(row => row.bookingCount === 0)) {
    return emptyState;
  }
  return (
    <>
      <Card>
        <Column>
          <Text variant="overline" color="textMuted">
            {formatMonth(report.month)}
          </Text>
          <Price paise={getEarnedPaise(total)} isTrade variant="display" />
        </Column>
        <EarningsChart
          months={report.months}
          selectedMonth={report.month}
          onSelect={onSelectMonth}
        />
        <Divider />
        <LegendRow color="accent" label="Markup" paise={total.markupPaise} />
        <LegendRow color="primary" label="Commission" paise={total.commissionPaise} />
      </Card>
      {total.bookingCount === 0 ? (
        emptyState
      ) : (
        <>
          <Breakdown
            title="By product"
            rows={report.products}
            describeKey={product => ({
              title: PRODUCTS[product].label,
              icon: PRODUCTS[product].icon,
            })}
          />
          <Breakdown
            title="By user"
            rows={report.users}
            describeKey={name => ({ title: name, icon: 'account-outline' })}
          />
        </>
      )}
    </>
  );
}

export default function EarningsScreen() {
  const [month, setMonth] = useState();
  const earningsQuery = useEarnings(month);
  return (
    <Screen title="Earnings" onRefresh={earningsQuery.refetch}>
      <QueryContent query={earningsQuery} skeleton={<CardsSkeleton cardCount={3} />}>
        {report => <EarningsReport report={report} onSelectMonth={setMonth} />}
      </QueryContent>
    </Screen>
  );
}
