import styled from 'styled-components/native';

/** The recent input levels, from 0 to 1, with the newest on the right. */
export function LevelHistory({ levels }: { levels: readonly number[] }) {
  return (
    <Frame aria-hidden>
      {levels.map((level, index) => (
        <Bar key={index} style={{ height: `${level ** 2 * 100}%` }} />
      ))}
    </Frame>
  );
}

const Frame = styled.View`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  justify-content: space-between;
  height: 136px;
`;

const Bar = styled.View`
  width: 3px;
  min-height: 3px;
  border-radius: 2px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
