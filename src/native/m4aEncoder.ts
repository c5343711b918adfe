import NativeM4aEncoder from '../../modules/m4a-encoder/src/NativeM4aEncoder';
import type { M4aEncoder } from '../services/m4aEncoder';

export const m4aEncoder: M4aEncoder = NativeM4aEncoder;
