import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Player } from './panel/Player';
import Workbench from './panel/Workbench';
import { Stage } from './scenarios/Stage';
import { createDevDatabaseFile } from './standIns/databaseFile';
import { createPhone } from './standIns/phone';
import { createViews } from './standIns/views';

const phone = createPhone(createDevDatabaseFile(), Date.now());
const views = createViews(phone.photos);
const player = new Player(new Stage(phone, { hasScreens: true }));
void player.run();

registerRootComponent(() => <Workbench player={player} views={views} />);
