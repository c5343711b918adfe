import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import type { SortOrder } from '../../domain/projectSearch';
import { useCloseScreen } from '../../navigation/useCloseScreen';
import { useSettingsStore } from '../../state/StoresContext';
import { Column } from '../../theme/primitives';
import { SORT_OPTIONS } from './sortOptions';

export function SortSheet() {
  const closeSheet = useCloseScreen();
  const settings = useSettingsStore(state => state);

  function selectSortOrder(sortOrder: SortOrder) {
    settings.updateSettings({ sortOrder });
    closeSheet();
  }

  return (
    <Sheet title="Sort by">
      <Column role="radiogroup" aria-label="Sort by">
        {Object.entries(SORT_OPTIONS).map(
          ([sortOrder, { label, description }]) => {
            const isSelected = sortOrder === settings.sortOrder;
            return (
              <ListRow
                key={sortOrder}
                role="radio"
                aria-checked={isSelected}
                title={label}
                subtitle={description}
                trailing={
                  <Icon
                    name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
                    color={isSelected ? 'accent' : 'textSecondary'}
                  />
                }
                onPress={() => selectSortOrder(sortOrder as SortOrder)}
              />
            );
          },
        )}
      </Column>
    </Sheet>
  );
}
