import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { paragraphsOf } from '../../modules/format/privacy';
import { useStores } from '../../stores/useStores';

export function PrivacyText() {
  const { privacyPolicy } = useStores().system;
  return (
    <Card>
      {paragraphsOf(privacyPolicy).map(({ isBullet, parts }, index) => (
        <Text key={index}>
          {isBullet && '• '}
          {parts.map((part, place) =>
            place % 2 === 0 ? (
              part
            ) : (
              <Text key={place} variant="headline">
                {part}
              </Text>
            ),
          )}
        </Text>
      ))}
    </Card>
  );
}

export const PrivacyPage = () => (
  <Screen bare="bottom">
    <PrivacyText />
  </Screen>
);
