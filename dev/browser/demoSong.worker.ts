import { expose } from 'comlink';
import { renderDemoSong } from '../demoSong/renderDemoSong';

expose(renderDemoSong);
