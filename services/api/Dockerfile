# Build from this directory: docker build -t sahar-api .
FROM golang:1.26.8 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /api ./cmd/api

# The base has CA certificates and an unprivileged user. The binary embeds everything else.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /api /api
ENV MONITOR_ADDRESS=:9090
EXPOSE 8080 9090
ENTRYPOINT ["/api"]
CMD ["serve"]
