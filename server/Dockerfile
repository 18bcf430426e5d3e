# Build from the repository root: docker build -f server/Dockerfile -t rackyield-server .
FROM node:24-bookworm-slim

ENV NODE_ENV=production HOST=0.0.0.0 METRICS_HOST=0.0.0.0
WORKDIR /app/server

COPY core/package.json /app/core/
COPY server/package.json server/package-lock.json server/.npmrc ./
RUN npm ci --omit=dev --ignore-scripts && npm cache clean --force

COPY core /app/core
COPY server/openapi.yaml ./
COPY server/migrations migrations
COPY server/src src

USER node
EXPOSE 8080
# Runs Node directly, so that SIGTERM reaches the server. Keep the flags equal to `npm start`.
CMD ["node", "--max-old-space-size=512", "--max-semi-space-size=16", "src/commands/start.js"]
