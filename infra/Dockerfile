FROM node:20-bookworm-slim

WORKDIR /app
RUN chown node:node /app
USER node
COPY --chown=node:node . .

# Compiled into the web app, and read by the server to allow that host.
ARG EXPO_PUBLIC_SENTRY_DSN
ENV EXPO_PUBLIC_SENTRY_DSN=$EXPO_PUBLIC_SENTRY_DSN
RUN node scripts/ensureInstalled.mjs && npm run build:web

ENV HOST=0.0.0.0 PORT=3000 WEB_DIR=apps/mobile/dist/web
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/ready').then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "apps/api/src/server.ts"]
