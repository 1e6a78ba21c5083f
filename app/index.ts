import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './App';
import { createExpoGateways } from './src/gateways/expo/createExpoGateways';
import { createExpoViewGateways } from './src/gateways/expo/createExpoViewGateways';
import { defineLocationTask } from './src/gateways/expo/location.expo';
import { createServices } from './src/services/createServices';

const services = createServices(createExpoGateways());
const viewGateways = createExpoViewGateways();
const navigationRef = createNavigationContainerRef();

// At module scope, because the system can start the app for this task alone, with no React tree.
defineLocationTask(async (fixes) => {
    await services.initialization;
    await services.locationService.handleTaskFixes(fixes);
});

registerRootComponent(() => createElement(App, { services, viewGateways, navigationRef }));
