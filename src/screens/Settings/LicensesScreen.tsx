import { DividedList } from '../../components/DividedList';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Text } from '../../theme/primitives';
import creditSections from './credits.json';
import { Section } from './Section';

export function LicensesScreen() {
  return (
    <ScrollScreen title="Licences and credits">
      <Text $color="textSecondary">
        Partwise’s models learned from music that these people shared under open
        licences. Some of it is for non-commercial use only.
      </Text>
      {creditSections.map(({ title, credits }) => (
        <Section key={title} title={title}>
          <DividedList>
            {credits.map(({ name, creators, license }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`${creators}\n${license}`}
              />
            ))}
          </DividedList>
        </Section>
      ))}
    </ScrollScreen>
  );
}
