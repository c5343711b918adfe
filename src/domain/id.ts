import uuid from 'react-native-uuid';

export function createId(): string {
  return uuid.v4();
}
