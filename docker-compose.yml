# The server on PostgreSQL. Copy .env.example to .env, set POSTGRES_PASSWORD, then: docker compose up -d
services:
  server:
    build: .
    restart: unless-stopped
    init: true
    environment:
      # The password goes apart from the address, so it needs no escaping.
      DATABASE_URL: postgres://sites@database/sites
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      BACKUP_DIR: /backups
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
      TRUST_PROXY: ${TRUST_PROXY:-}
      NEW_COMPANIES: ${NEW_COMPANIES:-}
      PUBLIC_URL: ${PUBLIC_URL:-}
      DAILY_BACKUPS: ${DAILY_BACKUPS:-}
      RATE_LIMIT_PER_MINUTE: ${RATE_LIMIT_PER_MINUTE:-}
      LOG_LEVEL: ${LOG_LEVEL:-}
    ports:
      # Only this machine reaches it: put an HTTPS proxy in front.
      - '127.0.0.1:${PORT:-4000}:4000'
    volumes:
      - uploads:/data
      # A folder of this machine if BACKUP_DIR names one, or else a volume.
      - ${BACKUP_DIR:-backups}:/backups
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15-bookworm
    restart: unless-stopped
    environment:
      POSTGRES_USER: sites
      POSTGRES_DB: sites
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - records:/var/lib/postgresql/data
    healthcheck:
      test: ['CMD', 'pg_isready', '--host', '127.0.0.1', '--username', 'sites']
      interval: 5s
      retries: 12

volumes:
  uploads:
  backups:
  records:
