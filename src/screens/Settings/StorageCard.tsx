import { sumBy } from 'es-toolkit';
import { useCallback } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { formatSize } from '../../format/numbers';
import { measureStorage } from '../../jobs/storage/measureStorage';
import { useServices } from '../../state/StoresContext';
import { useAsyncValue } from '../../state/useAsyncValue';
import { Caption, Card, Fill, NumericText, Row } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';

const CATEGORIES = [
  { label: 'Tracks', field: 'trackBytes', color: 'accent' },
  { label: 'Originals', field: 'originalBytes', color: 'vocals' },
  { label: 'Models', field: 'modelBytes', color: 'warning' },
  { label: 'Exports', field: 'exportBytes', color: 'textSecondary' },
] as const;

export function StorageCard() {
  const { fileSystem } = useServices();
  const [result, reloadUsage] = useAsyncValue(
    useCallback(() => measureStorage(fileSystem), [fileSystem]),
  );

  if (result.status === 'failed') {
    return (
      <Notice message="Storage couldn’t be measured">
        <Button icon="refresh" label="Retry" onPress={reloadUsage} />
      </Notice>
    );
  }

  const usage = result.status === 'ready' ? result.value : null;
  return (
    <Card $gap={12}>
      <Row>
        <Fill>
          <NumericText testID="storage-used" $size="display" $weight="light">
            {usage
              ? formatSize(sumBy(CATEGORIES, ({ field }) => usage[field]))
              : '…'}
          </NumericText>
        </Fill>
        <Caption>
          {usage ? `${formatSize(usage.freeBytes)} free` : 'Measuring'}
        </Caption>
      </Row>
      <UsageBar>
        {CATEGORIES.map(
          ({ field, color }) =>
            usage &&
            usage[field] > 0 && (
              <UsageSegment
                key={field}
                $color={color}
                style={{ flexGrow: usage[field] }}
              />
            ),
        )}
      </UsageBar>
      <Legend>
        {CATEGORIES.map(({ label, color }) => (
          <Row key={label} $gap={4}>
            <LegendDot $color={color} />
            <Caption>{label}</Caption>
          </Row>
        ))}
      </Legend>
    </Card>
  );
}

const UsageBar = styled.View`
  flex-direction: row;
  gap: 2px;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  background-color: ${({ theme }) => theme.colors.field};
`;

const UsageSegment = styled.View<{ $color: ColorName }>`
  min-width: 4px;
  background-color: ${({ theme, $color }) => theme.colors[$color]};
`;

const Legend = styled(Row)`
  flex-wrap: wrap;
  gap: 4px 16px;
`;

const LegendDot = styled(UsageSegment)`
  width: 8px;
  height: 8px;
  border-radius: 4px;
`;
