package main

import (
	"os/exec"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func createEnvironment() map[string]string {
	return map[string]string{
		"DATABASE_URL": "postgres:///sahar", "REDIS_URL": "redis://127.0.0.1", "PUBLIC_URL": "https://api.example.com",
		"TOKEN_SECRET": "abcdefghijklmnopqrstuvwxyz0123456789", "SUPPORT_EMAIL": "support@example.com",
		"SMTP_HOST": "smtp.example.com", "SMTP_FROM": "no-reply@example.com",
		"S3_BUCKET": "photos", "S3_ACCESS_KEY_ID": "id", "S3_SECRET_ACCESS_KEY": "key",
	}
}

func TestParseConfigAcceptsRequiredVariablesAlone(t *testing.T) {
	config, err := parseConfig(createEnvironment())
	require.NoError(t, err)
	assert.Equal(t, "8080", config.Port)
}

func TestParseConfigNamesEachMissingVariable(t *testing.T) {
	for name := range createEnvironment() {
		environment := createEnvironment()
		delete(environment, name)
		_, err := parseConfig(environment)
		assert.ErrorContains(t, err, name)
	}
}

func TestParseConfigNamesEachInvalidVariable(t *testing.T) {
	for _, invalid := range []struct{ name, value string }{
		{"TOKEN_SECRET", "development"},
		{"TOKEN_SECRET", strings.Repeat("changeme", 8)},
		{"PUBLIC_URL", "api.example.com"},
		{"SUPPORT_EMAIL", "support"},
		{"TRUSTED_PROXIES", "10.0.0.0/8,proxy"},
	} {
		environment := createEnvironment()
		environment[invalid.name] = invalid.value
		_, err := parseConfig(environment)
		assert.ErrorContains(t, err, invalid.name)
	}
}

func TestReleaseBinaryLinksNoDevPackage(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)
	require.Contains(t, string(packages), "sahar/api/internal/app")
	assert.NotContains(t, string(packages), "sahar/api/dev")
}
