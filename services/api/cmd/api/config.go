package main

import (
	"fmt"
	"net/netip"
	"net/url"
	"slices"

	"github.com/caarlos0/env/v11"

	"sahar/api/internal/app"
	"sahar/api/internal/database"
	"sahar/api/internal/input"
	"sahar/api/internal/mail"
	"sahar/api/internal/photo"
	"sahar/api/internal/push"
)

const (
	minSecretBytes         = 32
	minDistinctSecretBytes = 10
)

type releaseConfig struct {
	ListenHost     string `env:"LISTEN_HOST"`
	Port           string `env:"PORT" envDefault:"8080"`
	MonitorAddress string `env:"MONITOR_ADDRESS" envDefault:"127.0.0.1:9090"`
	App            app.Config
	Database       database.Config
	Mail           mail.Config
	Push           push.Config
	Photo          photo.Config
}

func parseConfig(environment map[string]string) (releaseConfig, error) {
	config, err := env.ParseAsWithOptions[releaseConfig](env.Options{Environment: environment})
	if err != nil {
		return config, err
	}
	return config, validateAppConfig(config.App)
}

func validateAppConfig(config app.Config) error {
	distinctBytes := slices.Compact(slices.Sorted(slices.Values([]byte(config.TokenSecret))))
	if len(config.TokenSecret) < minSecretBytes || len(distinctBytes) < minDistinctSecretBytes {
		return fmt.Errorf(`TOKEN_SECRET needs at least %d random characters: generate it with "openssl rand -base64 48"`, minSecretBytes)
	}
	publicURL, err := url.Parse(config.PublicURL)
	if err != nil || publicURL.Host == "" || (publicURL.Scheme != "https" && publicURL.Scheme != "http") {
		return fmt.Errorf("PUBLIC_URL %q is not an absolute HTTP or HTTPS URL", config.PublicURL)
	}
	if _, err := input.ParseEmail(config.SupportEmail); err != nil {
		return fmt.Errorf("SUPPORT_EMAIL %q is not an email address", config.SupportEmail)
	}
	for _, proxy := range config.TrustedProxies {
		_, addressErr := netip.ParseAddr(proxy)
		if _, prefixErr := netip.ParsePrefix(proxy); addressErr != nil && prefixErr != nil {
			return fmt.Errorf("TRUSTED_PROXIES entry %q is neither an IP address nor a CIDR range", proxy)
		}
	}
	return nil
}
