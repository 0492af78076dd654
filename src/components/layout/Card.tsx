import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { t } from '../../modules/format/words';
import { IconButton } from '../controls/Button';
import { Status } from '../text/messages';
import { Text } from '../text/Text';
import { Fill, Row } from './flex';

interface Props {
  title?: string;
  /** The method, or what the figure means. It shows behind an info button. */
  info?: string;
  /** Beside the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, info, aside, children }: Props) {
  const [showsInfo, setShowsInfo] = useState(false);
  return (
    <Surface>
      {title !== undefined && (
        <Row $spread>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          <Fill />
          {aside}
          {info !== undefined && (
            <Corner>
              <IconButton
                icon="info"
                label={t('About {title}', { title })}
                aria-expanded={showsInfo}
                onPress={() => setShowsInfo(!showsInfo)}
              />
            </Corner>
          )}
        </Row>
      )}
      {showsInfo && info !== undefined && <Status tone="secondary">{info}</Status>}
      {children}
    </Surface>
  );
}

const Surface = styled.View`
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => theme.space.lg}px;
  border-radius: ${({ theme }) => theme.radius.lg}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** Lets a button's touch area reach into the card's padding, so that the title keeps its height. */
export const Corner = styled.View`
  flex-direction: row;
  margin: -${({ theme }) => theme.space.md}px;
  margin-left: 0px;
`;
