import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { Player } from './panel/Player';
import Workbench from './panel/Workbench';
import { Stage } from './scenarios/Stage';
import { createDevDatabaseFile } from './standIns/databaseFile';
import { createPhone } from './standIns/phone';
import { createViews } from './standIns/views';

const phone = createPhone(createDevDatabaseFile(), Date.now());
const player = new Player(new Stage(phone, { hasScreens: true }), createViews(phone.photos));
void player.run();

registerRootComponent(() => <Workbench player={player} />);
