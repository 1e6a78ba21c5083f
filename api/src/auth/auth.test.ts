import { setUpTestApi } from '../../../test/support/testApi';

const api = setUpTestApi();

it('returns the signed-in account', async () => {
    const editor = await api.logIn('editor');

    const response = await editor.get('/staff/me');

    expect(response.body).toMatchObject({ email: 'editor@waypost.test', role: 'editor' });
});
