import { useNavigation } from '@react-navigation/native';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { TextInput } from '../../components/TextField';
import { useIsNarrow } from '../../components/windowSize';
import { MAX_TITLE_LENGTH } from '../../domain/project';
import { useSettingsStore } from '../../state/StoresContext';
import { Row } from '../../theme/primitives';
import { RADII } from '../../theme/tokens';
import { SORT_OPTIONS } from './sortOptions';

interface SearchBarProps {
  query: string;
  onChangeQuery(query: string): void;
}

export function SearchBar({ query, onChangeQuery }: SearchBarProps) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrow();
  const sortLabel = useSettingsStore(
    state => SORT_OPTIONS[state.sortOrder].label,
  );

  return (
    <Row $gap={8}>
      <SearchField>
        <Icon name="magnify" color="textSecondary" />
        <SearchInput
          aria-label="Search by title"
          placeholder="Search by title"
          value={query}
          onChangeText={onChangeQuery}
          maxLength={MAX_TITLE_LENGTH}
          autoCorrect={false}
          enterKeyHint="search"
        />
        {query !== '' && (
          <Button
            variant="plain"
            icon="close-circle"
            iconColor="textSecondary"
            iconSize={18}
            aria-label="Clear search"
            onPress={() => onChangeQuery('')}
          />
        )}
      </SearchField>
      <Button
        variant="neutral"
        icon="sort"
        label={isNarrow ? undefined : sortLabel}
        aria-label={`Sort: ${sortLabel}`}
        onPress={() => navigation.navigate('Sort')}
      />
    </Row>
  );
}

const SearchField = styled(Row)`
  flex: 1;
  padding-left: 12px;
  border-radius: ${RADII.control}px;
  background-color: ${({ theme }) => theme.colors.field};
`;

const SearchInput = styled(TextInput)`
  flex: 1;
  min-width: 0;
  padding: 0 8px;
`;
