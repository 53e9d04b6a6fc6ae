import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { BRANDING_QUERY } from '../../api/account';
import ChoiceRow from '../../components/ChoiceRow';
import ConfirmSheet from '../../components/ConfirmSheet';
import ListCard from '../../components/ListCard';
import { useDevice } from '../../device/DeviceContext';
import saveTicket from '../../documents/saveTicket';
import { useIsTradePriceHidden } from '../../store/preferences';

const PRICE_MODES = [
  { value: 'none', icon: 'eye-off-outline', title: 'No price', subtitle: 'Shows no fare figures' },
  {
    value: 'marked_up',
    icon: 'tag-outline',
    title: 'Selling price',
    subtitle: 'Your markup is inside the base fare',
  },
  {
    value: 'net',
    icon: 'briefcase-outline',
    title: 'Net price',
    subtitle: 'What you paid, for your own records',
  },
];

/** Asks which price the PDF shows, then runs the `fileAction`, `open` or `share`, on it. */
export default function DocumentSheet({ booking, title, fileAction, onClose }) {
  const device = useDevice();
  const queryClient = useQueryClient();
  const isTradePriceHidden = useIsTradePriceHidden();
  const [priceMode, setPriceMode] = useState('none');

  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const branding = await queryClient.ensureQueryData({
        ...BRANDING_QUERY,
        networkMode: 'always',
      });
      await device.files[fileAction](
        await saveTicket({ files: device.files, booking, branding, priceMode }),
      );
    },
    onSuccess: onClose,
  });

  return (
    <ConfirmSheet
      title={title}
      subtitle="Which price should it show?"
      confirmTitle={fileAction === 'open' ? 'Open PDF' : 'Share PDF'}
      cancelTitle="Cancel"
      isLoading={isPending}
      error={error}
      onConfirm={mutate}
      onClose={onClose}
    >
      <ListCard role="radiogroup">
        {PRICE_MODES.filter(({ value }) => !isTradePriceHidden || value !== 'net').map(
          ({ value, subtitle, ...mode }) => (
            <ChoiceRow
              key={value}
              {...mode}
              subtitle={isTradePriceHidden ? undefined : subtitle}
              isSelected={value === priceMode}
              onPress={() => setPriceMode(value)}
            />
          ),
        )}
      </ListCard>
    </ConfirmSheet>
  );
}
