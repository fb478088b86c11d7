package input_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sahar/api/internal/apperr"
	"sahar/api/internal/input"
)

func TestNormalizeCodeAcceptsTypedForms(t *testing.T) {
	for _, typed := range []string{
		"K7M4QX", " k7m-4qx ", "K7M 4QX", "K٧M٤QX", "K۷M۴QX", "\u200fK7M4QX",
		"sahar://invite/friend/K7M4QX", "Join me: https://api.example.com/invite/friend/k7m4qx?lang=ar",
	} {
		assert.Equal(t, "K7M4QX", input.NormalizeCode(typed), "typed %q", typed)
	}
}

func TestGeneratedCodesOmitConfusableCharacters(t *testing.T) {
	for range 200 {
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{6}$`, input.GenerateFriendCode())
		assert.Regexp(t, `^[2-9A-HJKMNP-Z]{8}$`, input.GenerateInviteCode())
	}
}

func TestParseEmailTrimsAndLowerCases(t *testing.T) {
	email, err := input.ParseEmail("\u200f Amina+Sahar@Example.COM\n")
	require.NoError(t, err)
	assert.Equal(t, "amina+sahar@example.com", email)
}

func TestParseEmailRejectsMalformedAddresses(t *testing.T) {
	for _, typed := range []string{
		"", "amina", "amina@example", "a b@example.com", "Amina <a@example.com>", "a@example.com\r\nBcc: b@example.com",
		"a\x00@example.com", strings.Repeat("a", 250) + "@example.com",
	} {
		_, err := input.ParseEmail(typed)
		assert.ErrorIs(t, err, apperr.InvalidEmail, "typed %q", typed)
	}
}

func TestParseDisplayNameAcceptsAnyScript(t *testing.T) {
	for _, expected := range []string{"عبد الله", "علی\u200cرضا", "李", strings.Repeat("🌙", 30), "O'Neil <b>"} {
		name, err := input.ParseDisplayName("  " + expected + " ")
		require.NoError(t, err)
		assert.Equal(t, expected, name)
	}
}

func TestParseDisplayNameRejectsInvalidNames(t *testing.T) {
	for _, typed := range []string{
		"", "  ", "\u200b\u3164", "a\nb", "a\x00", "a\u202eb", "a\u2067b", strings.Repeat("ع", 31),
	} {
		_, err := input.ParseDisplayName(typed)
		assert.ErrorIs(t, err, apperr.InvalidName, "typed %q", typed)
	}
}

func TestParseGroupNameAllows40CodePoints(t *testing.T) {
	_, err := input.ParseGroupName(strings.Repeat("ع", 40))
	require.NoError(t, err)
	_, err = input.ParseGroupName(strings.Repeat("ع", 41))
	assert.ErrorIs(t, err, apperr.InvalidName)
}

func TestParseTimeZoneRejectsNonIANANames(t *testing.T) {
	for _, name := range []string{
		"", "Local", "localtime", "posix/UTC", "Mars/Olympus", "../etc/passwd", "Europe", "+03:00",
	} {
		_, err := input.ParseTimeZone(name)
		assert.ErrorIs(t, err, apperr.InvalidTimeZone, "name %q", name)
	}
}

func TestNormalizeCodeAcceptsArabicAndEastAsianKeyboardForms(t *testing.T) {
	for _, typed := range []string{"K7Mـ4QX", "Ｋ７Ｍ－４ＱＸ"} {
		assert.Equal(t, "K7M4QX", input.NormalizeCode(typed), "typed %q", typed)
	}
}

func TestParseEmailNormalizesRightToLeftInput(t *testing.T) {
	for _, typed := range []string{"amina19\u200e@\u200fexample.com", "amina١٩@example.com", "amina۱۹@example.com"} {
		email, err := input.ParseEmail(typed)
		require.NoError(t, err)
		assert.Equal(t, "amina19@example.com", email, "typed %+q", typed)
	}
}

func TestParseEmailRejectsUndeliverableForms(t *testing.T) {
	for _, typed := range []string{
		"amina\u00a0b@example.com", "amina@example.com،", "amina@example.com!", "a@[192.0.2.1]",
	} {
		_, err := input.ParseEmail(typed)
		assert.ErrorIs(t, err, apperr.InvalidEmail, "typed %+q", typed)
	}
}

func TestParseEmailAcceptsInternationalizedAddresses(t *testing.T) {
	for _, expected := range []string{
		"amina@müller.de", "أمينة@مثال.السعودية", "a@उदाहरण.भारत", "o'neil@my-host.co.uk",
	} {
		email, err := input.ParseEmail(expected)
		require.NoError(t, err)
		assert.Equal(t, expected, email)
	}
}

func TestParseDisplayNameTrimsPastedDirectionMarks(t *testing.T) {
	name, err := input.ParseDisplayName("\ufeff\u200f أمينة \u200e\u200b")
	require.NoError(t, err)
	assert.Equal(t, "أمينة", name)
}

func TestParseDisplayNameKeepsSequencesThatEndInAnInvisibleCharacter(t *testing.T) {
	for sequence, expected := range map[string]string{
		"variation selector": "Amina \u2764\ufe0f",
		"Malayalam joiner":   "അവന്\u200d",
		"flag tags":          "\U0001F3F4\U000E0067\U000E0062\U000E0077\U000E006C\U000E0073\U000E007F",
		"joined emoji":       "👨\u200d👩\u200d👧",
	} {
		name, err := input.ParseDisplayName(expected)
		require.NoError(t, err, sequence)
		assert.Equal(t, expected, name, sequence)
	}
}

func TestParseDisplayNameRejectsNamesThatRenderBlank(t *testing.T) {
	for _, typed := range []string{"\ufe0f", "\u2800\u2800", "\u200d \ufe0f"} {
		_, err := input.ParseDisplayName(typed)
		assert.ErrorIs(t, err, apperr.InvalidName, "typed %+q", typed)
	}
}
