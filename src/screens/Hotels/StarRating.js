import Icon from '../../components/Icon';
import Row from '../../components/Row';

export default function StarRating({ starCount }) {
  return (
    starCount > 0 && (
      <Row gap="none" accessible role="img" aria-label={`${starCount} star`}>
        {Array.from({ length: starCount }, (_, index) => (
          <Icon key={index} name="star" size={13} color="star" />
        ))}
      </Row>
    )
  );
}
