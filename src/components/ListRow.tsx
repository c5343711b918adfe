import type { ReactNode } from 'react';
import styled from 'styled-components/native';
import { Caption, Fill, Row, Text } from '../theme/primitives';
import type { ColorName } from '../theme/themes';
import { Touchable, type TouchableProps } from './Touchable';

interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A title between optional accessories. With `onPress`, the whole row is the control. */
export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <Content $gap={12}>
      {leading}
      <TextColumn>
        <Text $color={titleColor} $weight="medium">
          {title}
        </Text>
        {subtitle !== undefined && <Caption>{subtitle}</Caption>}
      </TextColumn>
      {trailing}
    </Content>
  );

  return touchableProps.onPress ? (
    <Touchable
      aria-label={title}
      accessibilityHint={subtitle}
      {...touchableProps}
    >
      {content}
    </Touchable>
  ) : (
    content
  );
}

const TextColumn = styled(Fill)`
  padding: 4px 0;
`;

const Content = styled(Row)`
  min-height: 48px;
  padding: 4px 0;
`;
