import { useState } from 'react';

import AirportSheet from '../../../components/AirportSheet';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import SearchField from '../../../components/SearchField';
import { getCity } from '../labels';

function AirportField({ label, code, onChange, ...fieldProps }) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SearchField
        label={label}
        value={code}
        placeholder="Choose airport"
        caption={code && getCity(code)}
        isLarge
        isFlexible
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <AirportSheet
          title={label}
          onSelect={airport => onChange(airport.code)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export default function RouteFields({ form, legIndex }) {
  const { origin, destination } = form.criteria.legs[legIndex];
  const errors = form.getLegErrors(legIndex);

  return (
    <Row>
      <AirportField
        label="From"
        code={origin}
        error={errors.origin}
        onChange={code => form.setRoute(legIndex, { origin: code })}
      />
      <IconButton
        icon="swap-horizontal"
        label="Swap airports"
        variant="accent"
        onPress={() => form.setRoute(legIndex, { origin: destination, destination: origin })}
      />
      <AirportField
        label="To"
        code={destination}
        error={errors.destination}
        align="right"
        onChange={code => form.setRoute(legIndex, { destination: code })}
      />
    </Row>
  );
}
