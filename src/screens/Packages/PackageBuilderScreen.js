import { useState } from 'react';

import ActionBar from '../../components/ActionBar';
import AirportSheet from '../../components/AirportSheet';
import Button from '../../components/Button';
import ConfirmSheet from '../../components/ConfirmSheet';
import DestinationSheet from '../../components/DestinationSheet';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { CardsSkeleton } from '../../components/Skeleton';
import { usePackageDraftStore } from '../../store/packageDraft';
import { formatCount, joinParts } from '../../utils/text';
import DestinationCard from './builder/DestinationCard';
import FlightHomeCard from './builder/FlightHomeCard';
import PackageProposalSheet from './builder/PackageProposalSheet';
import TripCard from './builder/TripCard';
import useItemPicker from './builder/useItemPicker';
import {
  addDestination,
  createDraft,
  listStays,
  MAX_DESTINATION_COUNT,
  needsRepricing,
} from './draft';
import {
  formatPackageSubtitle,
  formatPackageTitle,
  getIncompleteReason,
  priceDraft,
} from './summary';
import usePackageMarkupRule from './usePackageMarkupRule';

function describeTotal(draft) {
  const staleCount = draft.items.filter(item => needsRepricing(draft, item)).length;
  return joinParts(
    getIncompleteReason(draft) ? 'So far' : 'Customer pays',
    staleCount > 0 && `${formatCount(staleCount, 'part')} to reprice`,
  );
}

/** Params: `{selection?}`, from `useOfferSelection`. */
export default function PackageBuilderScreen({ navigation }) {
  const { draft: storedDraft, saveDraft } = usePackageDraftStore();
  const draft = storedDraft ?? createDraft();
  const markup = usePackageMarkupRule();
  const picker = useItemPicker(draft, saveDraft, markup.rule);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const hasDestinations = draft.destinations.length > 0;
  const isPriced = hasDestinations && markup.query.data !== undefined;
  const { totalPaise, sellPaiseByKey } = priceDraft(draft, markup.rule);
  const cardProps = { draft, sellPaiseByKey, onChange: saveDraft, onPick: picker.pickItem };
  const addDestinationProps = {
    title: 'Add destination',
    icon: 'map-marker-plus-outline',
    onPress: () => setOpenSheet('destination'),
  };

  function discardDraft() {
    closeSheet();
    saveDraft(null);
  }

  const renderPlan = () => (
    <>
      {listStays(draft).map((stay, index) => (
        <DestinationCard key={stay.key} stay={stay} index={index} {...cardProps} />
      ))}
      {draft.destinations.length < MAX_DESTINATION_COUNT && (
        <Button variant="secondary" {...addDestinationProps} />
      )}
      <FlightHomeCard {...cardProps} />
      <Button
        title="Start again"
        variant="secondary"
        isSmall
        onPress={() => setOpenSheet('discard')}
      />
    </>
  );

  return (
    <Screen
      title={hasDestinations ? formatPackageTitle(draft) : 'Build a package'}
      subtitle={hasDestinations && formatPackageSubtitle(draft)}
      actions={
        isPriced && (
          <IconButton
            icon="share-variant-outline"
            label="Share quote"
            variant="onPrimary"
            onPress={() => setOpenSheet('proposal')}
          />
        )
      }
      footer={
        isPriced && (
          <ActionBar
            title="Review"
            totalPaise={totalPaise}
            totalCaption={picker.isAdding ? 'Adding your choice…' : describeTotal(draft)}
            disabledReason={getIncompleteReason(draft)}
            isLoading={picker.isAdding}
            onPress={() => navigation.navigate('PackageReview')}
          />
        )
      }
    >
      <TripCard draft={draft} onChange={saveDraft} />
      {hasDestinations ? (
        <QueryContent query={markup.query} skeleton={<CardsSkeleton cardCount={2} />}>
          {renderPlan}
        </QueryContent>
      ) : (
        <EmptyState
          icon="island"
          title="Where are they going?"
          message="Add one place or several, then pick hotels, flights, transfers and activities. It all books with one payment."
          action={addDestinationProps}
        />
      )}
      {openSheet === 'destination' && (
        <DestinationSheet
          isCityOnly
          onSelect={city => saveDraft(addDestination(draft, city))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'proposal' && (
        <PackageProposalSheet draft={draft} totalPaise={totalPaise} onClose={closeSheet} />
      )}
      {openSheet === 'discard' && (
        <ConfirmSheet
          title="Start again?"
          message="This removes every destination, and all that you chose for it."
          confirmTitle="Remove all"
          isDanger
          onConfirm={discardDraft}
          onClose={closeSheet}
        />
      )}
      {picker.airportSheetProps && (
        <AirportSheet title="Home airport" {...picker.airportSheetProps} />
      )}
    </Screen>
  );
}
