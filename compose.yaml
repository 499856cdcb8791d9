# Daybook on PostgreSQL, behind Caddy for HTTPS. Set DAYBOOK_DOMAIN and POSTGRES_PASSWORD in .env.
services:
  daybook:
    build: .
    restart: unless-stopped
    environment:
      DATABASE_URL: postgres://daybook:${POSTGRES_PASSWORD:?Set it in .env}@postgres/daybook
      DAYBOOK_PROXIES: 1
      DAYBOOK_SECRET:
      DAYBOOK_TRUST_PREMIUM:
      DAYBOOK_LOG:
      SMTP_URL:
      SMTP_FROM:
    volumes:
      - daybook:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: daybook
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username daybook
      interval: 5s
      retries: 24

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DAYBOOK_DOMAIN:?Set it in .env} --to daybook:4870
    ports:
      - "80:80"
      - "443:443"
    volumes:
      - caddy:/data

volumes:
  daybook:
  postgres:
  caddy:
