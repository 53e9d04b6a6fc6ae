import Divider from '../../components/Divider';
import PriceRow from '../../components/PriceRow';
import Text from '../../components/Text';

export default function InvoiceLines({ invoice }) {
  if (invoice.priceMode === 'none') {
    return invoice.lines.map((line, index) => <Text key={index}>{line.description}</Text>);
  }
  return (
    <>
      {invoice.lines.map((line, index) => (
        <PriceRow key={index} label={line.description} paise={line.amountPaise} />
      ))}
      <Divider isDashed />
      <PriceRow label="Total" variant="total" paise={invoice.totalPaise} />
      {invoice.tax?.heads.map(head => (
        <PriceRow
          key={head.name}
          label={`Includes ${head.name} at ${head.percent}%`}
          paise={head.amountPaise}
        />
      ))}
    </>
  );
}
