import { useState, type ReactNode } from 'react';
import { styled } from 'styled-components/native';
import { t } from '../../modules/format/words';
import { IconButton } from '../controls/Button';
import { Hint, Status } from '../text/messages';
import { Text } from '../text/Text';
import { Column, Fill, Row } from './flex';

interface Props {
  title?: string;
  /** The evidence for a title that is an answer. */
  line?: string | null;
  /** The method, or what the figure means. It shows behind an info button. */
  info?: string;
  /** Beside the title. */
  aside?: ReactNode;
  children?: ReactNode;
}

export function Card({ title, line, info, aside, children }: Props) {
  const [showsInfo, setShowsInfo] = useState(false);
  return (
    <Surface>
      {title !== undefined && (
        <Row $spread $gap="xs" style={{ alignItems: line ? 'flex-start' : 'center' }}>
          <Column $gap="xs">
            <Text variant="headline" role="heading">
              {title}
            </Text>
            {line ? <Hint>{line}</Hint> : null}
          </Column>
          <Fill />
          {aside}
          {info !== undefined && (
            <Corner>
              <IconButton
                icon="info"
                tone="secondary"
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

/** A card's last row of links, whose touch areas reach into its padding. */
export const CardFoot = styled(Row).attrs({ $spread: true, $wrap: true })`
  margin: -${({ theme }) => theme.space.sm}px 0;
`;
