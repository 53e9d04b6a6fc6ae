import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';

const CARD_COUNT = 4;

/** Stands for a list of <HotelCard>s. */
export default function HotelsSkeleton() {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md" align="stretch">
            <SkeletonBlock width="26%" height={104} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width="75%" height={16} />
              <SkeletonBlock width="55%" height={10} />
              <SkeletonBlock width="40%" height={10} />
              <Row isFlexible align="flex-end" justify="flex-end">
                <SkeletonBlock width={80} height={18} />
              </Row>
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
