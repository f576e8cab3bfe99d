# The full image has the compiler that SQLite's driver needs when no prebuilt one can be fetched.
FROM node:22-bookworm AS build
WORKDIR /source
COPY package.json package-lock.json .npmrc ./
COPY mobile/package.json mobile/
RUN npm ci --ignore-scripts
COPY . .
RUN npm pack --pack-destination /tmp

# The package, with the locked versions of only what the server runs on.
WORKDIR /app
RUN tar -xzf /tmp/construction-site-tracking-*.tgz --strip-components 1 \
  && cp /source/package-lock.json . \
  && cp /source/mobile/package.json mobile/ \
  && npm pkg delete scripts.prepare \
  && npm ci --omit dev --workspaces=false

FROM node:22-bookworm-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=4000 DATA_DIR=/data
COPY --from=build /app /app
RUN install -d -o node -g node /data /backups
USER node
VOLUME /data
EXPOSE 4000
# An upgrade backs up and migrates the records before the server listens.
HEALTHCHECK --start-period=10m CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["node", "/app/backend/cli.js"]
