import { randomUUID } from 'node:crypto';

import { RequestMethod } from '@nestjs/common';
import { MetadataScanner, ModulesContainer, Reflector } from '@nestjs/core';
import { ACCESS_METADATA_KEY, type Access } from '@waypost/api/auth/access.decorators';
import { PROBLEM_CONTENT_TYPE, STAFF_ROLES, type StaffRole } from '@waypost/common';
import type { InjectOptions } from 'fastify';

import { getStaffLogin } from '../../dev/api/staffLogins';
import { setUpTestApi } from '../support/testApi';

interface Route {
    name: string;
    method: InjectOptions['method'];
    pattern: string;
    access: Access | undefined;
}

const JSON_HEADERS = { 'content-type': 'application/json' };
/** Values for the parameters that select a handler's behaviour. Any other parameter gets a UUID. */
const PARAMETER_VALUES: Record<string, string> = { name: 'helplines' };

const api = setUpTestApi();

/** Reads the routes from the running application, so that a new route is tested too. */
function listRoutes(): Route[] {
    const reflector = new Reflector();
    const controllers = [...api.application.get(ModulesContainer).values()]
        .flatMap((module) => [...module.controllers.keys()])
        .filter((token) => typeof token === 'function');
    return controllers.flatMap((controller) =>
        new MetadataScanner().getAllMethodNames(controller.prototype).flatMap((methodName) => {
            const handler = controller.prototype[methodName];
            const method = RequestMethod[reflector.get('method', handler)] as Route['method'];
            const access = reflector.getAllAndOverride(ACCESS_METADATA_KEY, [handler, controller]);
            return [reflector.get('path', controller)].flat().flatMap((prefix) =>
                [reflector.get('path', handler) ?? []].flat().map((suffix) => {
                    const pattern = `/${prefix}/${suffix}`.replace(/\/+/g, '/').replace(/\/$/, '');
                    return { name: `${method} ${pattern}`, method, pattern, access };
                }),
            );
        }),
    );
}

function listStaffRoutes() {
    return listRoutes().filter(({ access }) => access !== 'public');
}

function listBodyRoutes() {
    return listRoutes().filter(({ method }) => method !== 'GET');
}

function createUrl({ pattern }: Route, parameterValue?: string) {
    return pattern.replace(
        /:(\w+)/g,
        (_match, name) => parameterValue ?? PARAMETER_VALUES[name] ?? randomUUID(),
    );
}

const cookiesByRole = new Map<StaffRole, string>();

async function getCookie(role: StaffRole) {
    if (!cookiesByRole.has(role)) {
        const response = await api.request().post('/staff/login').send(getStaffLogin(role));
        cookiesByRole.set(role, response.headers['set-cookie'][0].split(';')[0]);
    }
    return cookiesByRole.get(role);
}

async function sendRequest(route: Route, role: StaffRole | null, options: InjectOptions = {}) {
    const response = await api.application.inject({
        method: route.method,
        url: createUrl(route),
        ...options,
        headers: { ...options.headers, ...(role && { cookie: await getCookie(role) }) },
    });
    if (route.pattern === '/staff/logout') {
        cookiesByRole.clear();
    }
    const isProblem = String(response.headers['content-type']).startsWith(PROBLEM_CONTENT_TYPE);
    return { route: route.name, status: response.statusCode, isProblem };
}

async function sendToEach(routes: Route[], createOptions: (route: Route) => InjectOptions) {
    const results = [];
    for (const route of routes) {
        const allowedRole = Array.isArray(route.access) ? route.access[0] : null;
        results.push(await sendRequest(route, allowedRole, createOptions(route)));
    }
    return results;
}

type Result = Awaited<ReturnType<typeof sendRequest>>;

function expectEachProblem(results: Result[], status: number) {
    expect(results).toEqual(results.map(({ route }) => ({ route, status, isProblem: true })));
}

function expectNoServerError(results: Result[]) {
    expect(
        results.filter(({ status, isProblem }) => status === 500 || (status >= 400 && !isProblem)),
    ).toEqual([]);
}

it('finds the routes of the application', () => {
    expect(listRoutes().map(({ name }) => name)).toEqual(
        expect.arrayContaining(['POST /rescue/searches', 'DELETE /tracking/sessions/:id']),
    );
});

it('has an access rule on every route', () => {
    expect(listRoutes().filter(({ access }) => !access)).toEqual([]);
});

it('has no public staff or rescue route but the login', () => {
    const publicNames = listRoutes()
        .filter(({ pattern, access }) => /^\/(staff|rescue)/.test(pattern) && access === 'public')
        .map(({ name }) => name);

    expect(publicNames).toEqual(['POST /staff/login']);
});

it('answers 401 without a login', async () => {
    const results = await Promise.all(listStaffRoutes().map((route) => sendRequest(route, null)));

    expectEachProblem(results, 401);
});

it.each(STAFF_ROLES)("answers 403 to the role %s on other roles' routes", async (role) => {
    const results = [];
    for (const route of listStaffRoutes().filter(({ access }) => !access?.includes(role))) {
        results.push(await sendRequest(route, role));
    }

    expectEachProblem(results, 403);
});

it('answers 413 to a declared body of 1 GB', async () => {
    const results = await sendToEach(listBodyRoutes(), () => ({
        headers: { ...JSON_HEADERS, 'content-length': String(2 ** 30) },
        payload: '{}',
    }));

    expectEachProblem(results, 413);
});

it('answers 400 to truncated JSON', async () => {
    const results = await sendToEach(listBodyRoutes(), () => ({
        headers: JSON_HEADERS,
        payload: '{"phone":',
    }));

    expectEachProblem(results, 400);
});

it.each([
    ['no body', {}],
    ['null', { headers: JSON_HEADERS, payload: 'null' }],
    ['an array', { payload: [] }],
    ['an empty object', { payload: {} }],
    [
        'fields of the wrong type',
        { payload: { id: {}, points: 1, items: 'a', item: [], email: 0 } },
    ],
    ['deep nesting', { headers: JSON_HEADERS, payload: '['.repeat(1000) + ']'.repeat(1000) }],
    ['plain text', { headers: { 'content-type': 'text/plain' }, payload: 'text' }],
    [
        'a truncated multipart body',
        { headers: { 'content-type': 'multipart/form-data; boundary=a' }, payload: '--a\r\nb' },
    ],
])('gives no server error for %s', async (_name, options) => {
    expectNoServerError(await sendToEach(listBodyRoutes(), () => options));
});

it.each([
    ['a NUL character', '%00'],
    ['a quotation mark', "'"],
    ['a prototype property', 'constructor'],
    ['2,000 characters', 'a'.repeat(2000)],
])('gives no server error for %s in parameters and the query', async (_name, value) => {
    const query = ['lang', 'since', 'district', 'cursor'].map((name) => `${name}=${value}`);

    expectNoServerError(
        await sendToEach(listRoutes(), (route) => ({ url: createUrl(route, value) })),
    );
    expectNoServerError(
        await sendToEach(listRoutes(), (route) => ({
            url: `${createUrl(route)}?${query.join('&')}`,
        })),
    );
});
