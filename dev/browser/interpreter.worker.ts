import { expose } from 'comlink';
import { createInterpreter } from '../common/interpreter';

expose(createInterpreter('/preview/litert'));
