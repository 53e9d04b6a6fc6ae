import { useState } from 'react';

import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import OptionSheet from '../../components/OptionSheet';
import PRODUCTS from '../../constants/products';
import { STATUSES } from '../../utils/bookingStatus';

const FILTERS = {
  product: {
    title: 'Product',
    options: [
      { value: undefined, label: 'All products', icon: 'view-grid-outline' },
      ...Object.entries(PRODUCTS).map(([value, { label, icon }]) => ({ value, label, icon })),
    ],
  },
  status: {
    title: 'Status',
    options: [
      { value: undefined, label: 'Any status' },
      ...Object.entries(STATUSES).map(([value, { title }]) => ({ value, label: title })),
    ],
  },
};

/** `filters` is `{product?, status?}`. */
export default function BookingFilters({ filters, onChange }) {
  const [openKey, setOpenKey] = useState(null);

  return (
    <>
      <ChipRow>
        {Object.entries(FILTERS).map(([key, { options }]) => (
          <Chip
            key={key}
            title={options.find(option => option.value === filters[key]).label}
            trailingIcon="chevron-down"
            isSelected={Boolean(filters[key])}
            onPress={() => setOpenKey(key)}
          />
        ))}
      </ChipRow>
      {openKey && (
        <OptionSheet
          {...FILTERS[openKey]}
          value={filters[openKey]}
          onChange={value => onChange({ ...filters, [openKey]: value })}
          onClose={() => setOpenKey(null)}
        />
      )}
    </>
  );
}
