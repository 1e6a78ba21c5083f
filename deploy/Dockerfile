# Build from the repository root: docker build -f deploy/Dockerfile -t waypost .

FROM node:20-bookworm-slim AS manifests
WORKDIR /srv/waypost
COPY package.json package-lock.json ./
COPY api/package.json api/
COPY app/package.json app/
COPY common/package.json common/
COPY content/package.json content/
COPY dev/package.json dev/
COPY web/package.json web/

FROM manifests AS build
RUN npm ci --workspace api --workspace web --include-workspace-root
COPY tsconfig.base.json ./
COPY common common
COPY content content
COPY api api
COPY web web
RUN npm run build

FROM manifests AS runtime
ENV NODE_ENV=production
RUN npm ci --omit=dev --workspace api && npm cache clean --force
COPY --from=build /srv/waypost/common/dist common/dist
COPY --from=build /srv/waypost/content/dist content/dist
COPY --from=build /srv/waypost/api/dist api/dist
COPY --from=build /srv/waypost/web/dist web/dist
USER node
EXPOSE 3000
HEALTHCHECK CMD node -e "fetch('http://127.0.0.1:' + (process.env.PORT || 3000) + '/health').then((response) => process.exit(response.ok ? 0 : 1))"
# Not `npm start`: Node must receive SIGTERM to finish the requests in progress.
CMD ["node", "api/dist/src/main.js"]
