import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';

const ACTION_COUNT = 4;

/** Stands for the receipt and the actions. */
export default function BookingSkeleton() {
  return (
    <Skeleton>
      <Card gap="lg">
        <SkeletonBlock height={52} />
        <Row>
          <SkeletonBlock width={32} height={32} />
          <SkeletonBlock width="45%" />
        </Row>
        <SkeletonBlock width="80%" height={22} />
        <SkeletonBlock width="50%" />
      </Card>
      <Card>
        <Row justify="space-around">
          {Array.from({ length: ACTION_COUNT }, (_, index) => (
            <Column key={index} gap="sm" align="center">
              <SkeletonBlock width={40} height={40} />
              <SkeletonBlock width={52} height={10} />
            </Column>
          ))}
        </Row>
      </Card>
    </Skeleton>
  );
}
