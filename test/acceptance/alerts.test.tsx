import { screen } from '@testing-library/react-native';

import { createStoredAlert } from '../fixtures/alerts';
import { pressControl, renderApp } from '../support/renderApp';
import { TestPhone } from '../support/testPhone';

it('check 8: in airplane mode, Travel alerts shows the cached list with "Last updated"', async () => {
    const phone = new TestPhone();
    phone.contentServer.alerts = [createStoredAlert()];
    await phone.launch();
    phone.environment.network.setMode('offline');
    phone.kill();
    await renderApp(phone);

    await pressControl('Travel alerts');

    expect(screen.getByRole('heading', { name: 'Travel alerts' })).toBeVisible();
    expect(screen.getByText('Japan')).toBeVisible();
    expect(screen.getByText('Last updated 09:00')).toBeVisible();
});
