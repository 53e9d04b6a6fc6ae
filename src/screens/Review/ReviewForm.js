import { useEffect, useEffectEvent, useState } from 'react';

import { useAccount } from '../../api/account';
import ActionBar from '../../components/ActionBar';
import AddOnTiles from '../../components/AddOnTiles';
import CustomerViewButton from '../../components/CustomerViewButton';
import DiscardGuard from '../../components/DiscardGuard';
import Form from '../../components/form/Form';
import useForm from '../../components/form/useForm';
import { useBookingRestriction } from '../../components/KycNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Stepper from '../../components/Stepper';
import { getProduct } from '../../products';
import { useIsTradePriceHidden } from '../../store/preferences';
import { useReviewDraftStore } from '../../store/reviewDraft';
import { sumAddOnsPaise } from '../../utils/addOns';
import { formatPaise } from '../../utils/money';
import { sumMarkupPaise } from '../../utils/offers';
import sumField from '../../utils/sumField';
import ContactCard from './ContactCard';
import FundingNotice from './FundingNotice';
import GstCard from './GstCard';
import HoldRefusalSheet from './HoldRefusalSheet';
import PriceCard from './PriceCard';
import {
  buildHoldRequest,
  createReviewDraft,
  createInitialValues,
  createReviewSchema,
  mapHoldFieldPath,
} from './reviewValues';
import TravellerCard from './TravellerCard';
import { formatTypedName, getSlotName } from './travellerRules';
import useHoldFlow from './useHoldFlow';
import useReviewSteps, { STEP_COUNT } from './useReviewSteps';

/**
 * The one review form of every product. `children` describe what is being booked.
 * @param {{slots, indexesByItem}} props.party See `createSharedParty`.
 * @param {object | null} [props.markupRule] With `getDefaultMarkupPaise`, replaces the quotes' own markup.
 * @param {(quotes: object[]) => number} [props.getDefaultMarkupPaise]
 * @param {string[]} [props.stepTitles] Splits the form into steps. The last three titles name the
 *   travellers, the extras and the rest; earlier ones are screens that came before.
 * @param {object[]} [props.knownExtras] By quote: values that replace the product's initial ones.
 * @param {(group: object) => void} [props.onHold]
 * @param {string} [props.holdUrl] With `extendRequest`, lets a package hold through its own route.
 * @param {(request: object, markupPaise: number) => object} [props.extendRequest]
 */
export default function ReviewForm({
  title = 'Review and book',
  subtitle,
  stepTitles,
  quotes,
  party,
  markupRule = quotes[0].markupRule,
  getDefaultMarkupPaise = pricedQuotes => sumMarkupPaise(markupRule, pricedQuotes),
  knownExtras,
  holdUrl,
  extendRequest = request => request,
  onHold,
  onReplaceQuote,
  onRefreshQuotes,
  onSearchAgain,
  children,
}) {
  const { user } = useAccount().data ?? {};
  const restriction = useBookingRestriction();
  const isTradePriceHidden = useIsTradePriceHidden();
  const holdFlow = useHoldFlow(holdUrl, onHold);
  const [draft, setDraft] = useState(useReviewDraftStore.getState().draft);
  const [acceptedQuoteId, setAcceptedQuoteId] = useState(null);
  const isGstRequired = user?.role === 'corporate';
  const isGstOffered = quotes.some(quote => quote.terms.isGstClaimAllowed);

  const form = useForm({
    initialValues: createInitialValues({ quotes, party, user, draft, knownExtras }),
    schema: createReviewSchema({ quotes, party, isGstRequired, isGstOffered }),
    mapFieldPath: path => mapHoldFieldPath(path, party),
    onSubmit: values =>
      holdFlow.placeHold(
        extendRequest(buildHoldRequest({ quotes, party, values, markupPaise }), markupPaise),
      ),
  });
  const steps = useReviewSteps(form, Boolean(stepTitles));

  const { travellers, extras, addOns, markupOverridePaise } = form.values;
  const netPaise = sumField(quotes, 'netPaise');
  const getMarkupPaise = pricedQuotes => markupOverridePaise ?? getDefaultMarkupPaise(pricedQuotes);
  const markupPaise = getMarkupPaise(quotes);
  const payablePaise = netPaise + sumAddOnsPaise(addOns);
  const getCustomerTotalPaise = pricedQuotes =>
    sumField(pricedQuotes, 'netPaise') + sumAddOnsPaise(addOns) + getMarkupPaise(pricedQuotes);
  const isDefaultPercent = markupOverridePaise === null && markupRule?.type === 'percent';

  const namedTravellers = party.slots.map(({ type }, index) => ({
    index,
    type,
    name: formatTypedName(travellers[index]) || getSlotName(party.slots, index),
  }));
  const hasUploads = quotes.some((quote, index) =>
    getProduct(quote.product).extras?.hasUploads?.(extras[index]),
  );

  // Saving only on an edit keeps a render under Payment from restoring a draft that was paid for.
  const saveDraft = useEffectEvent(() =>
    useReviewDraftStore.getState().saveDraft(createReviewDraft(quotes, form.values)),
  );
  useEffect(() => {
    saveDraft();
  }, [form.values]);

  // An accepted fare is booked once its quote has replaced the old one.
  const isAcceptedQuoteShown = quotes.some(quote => quote.id === acceptedQuoteId);
  const submitForm = useEffectEvent(form.submitForm);
  useEffect(() => {
    if (isAcceptedQuoteShown) {
      submitForm();
    }
  }, [isAcceptedQuoteShown, acceptedQuoteId]);

  function clearTravellers() {
    setDraft(null);
    form.resetForm({
      values: createInitialValues({ quotes, party, user, draft: null, knownExtras }),
    });
  }

  const bookBar = (
    <ActionBar
      title="Book"
      totalPaise={getCustomerTotalPaise(quotes)}
      totalCaption={
        isTradePriceHidden ? 'Total' : `Customer pays · you pay ${formatPaise(payablePaise)}`
      }
      disabledReason={restriction}
      isLoading={form.isSubmitting}
      onPress={form.submitForm}
    />
  );

  return (
    <Screen
      key={steps.stepIndex}
      title={title}
      headerContent={
        stepTitles && (
          <Stepper
            steps={stepTitles}
            activeIndex={stepTitles.length - STEP_COUNT + steps.stepIndex}
          />
        )
      }
      subtitle={subtitle}
      actions={<CustomerViewButton />}
      footer={
        steps.isLast ? (
          bookBar
        ) : (
          <ActionBar
            title="Continue"
            note={restriction}
            isAvailableOffline
            onPress={steps.openNextStep}
          />
        )
      }
    >
      <Form form={form}>
        {steps.isLast && children}
        {steps.hasTravellers && draft?.travellers.some(traveller => traveller.firstName) && (
          <Notice
            tone="info"
            icon="account-check-outline"
            action={{ title: 'Clear', onPress: clearTravellers }}
          >
            We kept the travellers that you last typed.
          </Notice>
        )}
        {steps.hasTravellers &&
          party.slots.map((slot, index) => (
            <TravellerCard
              key={index}
              name={`travellers.${index}`}
              title={getSlotName(party.slots, index)}
              slot={slot}
            />
          ))}
        {steps.hasExtras &&
          quotes.map((quote, index) => {
            const ExtrasFields = getProduct(quote.product).extras?.Fields;
            return (
              ExtrasFields && <ExtrasFields key={index} name={`extras.${index}`} quote={quote} />
            );
          })}
        {steps.isLast && (
          <>
            <AddOnTiles
              sources={quotes}
              travellers={namedTravellers}
              selections={addOns}
              onChange={selections => form.setFieldValue('addOns', selections)}
            />
            <PriceCard
              netPaise={netPaise}
              commissionPaise={sumField(quotes, 'commissionPaise')}
              markupPaise={markupPaise}
              markupPercent={isDefaultPercent && Number(markupRule.value)}
              addOns={addOns}
              travellers={namedTravellers}
              onChangeMarkup={paise => form.setFieldValue('markupOverridePaise', paise)}
            />
            {!restriction && <FundingNotice payablePaise={payablePaise} />}
            <ContactCard />
            {(isGstRequired || isGstOffered) && (
              <GstCard isRequired={isGstRequired} isClaimAllowed={isGstOffered} />
            )}
          </>
        )}
      </Form>
      <DiscardGuard
        hasChanges={hasUploads && steps.stepIndex === 0}
        title="Discard the uploaded documents?"
      />
      {holdFlow.refusal && (
        <HoldRefusalSheet
          refusal={holdFlow.refusal}
          quotes={quotes}
          getCustomerTotalPaise={getCustomerTotalPaise}
          onAcceptFare={(itemIndex, quote) => {
            onReplaceQuote(itemIndex, quote);
            setAcceptedQuoteId(quote.id);
          }}
          onAcceptDuplicate={() => {
            holdFlow.acceptDuplicate();
            form.submitForm();
          }}
          onRefreshQuotes={() => {
            form.setFieldValue('addOns', []);
            onRefreshQuotes();
          }}
          onSearchAgain={onSearchAgain}
          onClose={holdFlow.dismissRefusal}
        />
      )}
    </Screen>
  );
}
