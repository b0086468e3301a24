name: poker-trainer

services:
  api:
    build:
      context: ..
      dockerfile: infra/Dockerfile
      args:
        EXPO_PUBLIC_SENTRY_DSN: ${EXPO_PUBLIC_SENTRY_DSN:-}
    restart: unless-stopped
    environment:
      DATABASE_URL: postgresql://trainer:${POSTGRES_PASSWORD:?Set it in infra/.env}@database/trainer
      SIGNING_KEY: ${SIGNING_KEY:?Set it in infra/.env}
      BILLING: ${BILLING:-off}
      # The host's proxy arrives from the container network's gateway.
      TRUST_PROXY: uniquelocal
      LOG_LEVEL: info
    # Loopback only: a proxy on the host adds TLS.
    ports:
      - "127.0.0.1:3000:3000"
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:16
    restart: unless-stopped
    environment:
      POSTGRES_USER: trainer
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in infra/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: ["CMD", "pg_isready", "--host", "127.0.0.1", "--username", "trainer"]
      interval: 5s

volumes:
  database:
