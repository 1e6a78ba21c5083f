# Two API processes behind nginx. PostgreSQL is yours to run; see docs/deployment.md.
name: waypost

x-api: &api
  build:
    context: ..
    dockerfile: deploy/Dockerfile
  # The optional settings: push keys, feed URLs and tiles.
  env_file: .env
  environment:
    DATABASE_URL: ${DATABASE_URL:?Set DATABASE_URL in deploy/.env}
    APP_SECRET: ${APP_SECRET:?Set APP_SECRET in deploy/.env}
    TRUSTED_PROXIES: 172.28.0.0/24
  volumes:
    - ./secrets/push:/run/push:ro
  restart: unless-stopped
  stop_grace_period: 30s

services:
  api-1: *api
  api-2: *api
  proxy:
    image: nginx:1.28
    ports:
      - '443:443'
    volumes:
      - ./nginx.conf:/etc/nginx/nginx.conf:ro
      - ./secrets/tls:/etc/nginx/tls:ro
    depends_on:
      - api-1
      - api-2
    restart: unless-stopped

networks:
  default:
    ipam:
      config:
        - subnet: 172.28.0.0/24
