import Column from './Column';
import DetailRow from './DetailRow';

/** `facts` is `[label, text]` pairs. Those without text are left out, as in `renderFactSection`. */
export default function FactList({ facts }) {
  return (
    <Column gap="xs">
      {facts
        .filter(([, text]) => text)
        .map(([label, text]) => (
          <DetailRow key={label} label={label} value={text} />
        ))}
    </Column>
  );
}
