package locale_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"sahar/api/internal/locale"
)

func TestMatchSelectsLanguage(t *testing.T) {
	for name, testCase := range map[string]struct {
		preferences []string
		expected    locale.Language
	}{
		"no preference":            {nil, locale.English},
		"regional tag":             {[]string{"ar-EG"}, locale.Arabic},
		"quality values":           {[]string{"en;q=0.5,ar;q=0.9"}, locale.Arabic},
		"unsupported first choice": {[]string{"fr-FR,fr;q=0.9,ar;q=0.8"}, locale.Arabic},
		"unsupported language":     {[]string{"de"}, locale.English},
		"malformed header":         {[]string{";;q=x,"}, locale.English},
		"earlier preference wins":  {[]string{"en", "ar"}, locale.English},
		"empty preference skipped": {[]string{"", "ar"}, locale.Arabic},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, locale.Match(testCase.preferences...))
		})
	}
}

func formatAllTexts(language locale.Language) []string {
	texts := []locale.Text{
		language.FormatSignInCode("123456"),
		language.FormatTrialEnding(time.Date(2027, time.December, 5, 0, 0, 0, 0, time.UTC)),
		language.FormatFriendNudge("Sender"),
		language.FormatGroupNudge("Sender", "Group"),
	}
	var parts []string
	for _, text := range texts {
		parts = append(parts, text.Title, text.Body)
	}
	return parts
}

func TestEveryTextIsPresentWithoutPlaceholders(t *testing.T) {
	for _, part := range append(formatAllTexts(locale.English), formatAllTexts(locale.Arabic)...) {
		assert.Regexp(t, `^[^{}]+$`, part)
	}
}

func TestEveryArabicTextIsTranslated(t *testing.T) {
	for _, part := range formatAllTexts(locale.Arabic) {
		assert.Regexp(t, `\p{Arabic}`, part)
	}
}

func TestUnknownLanguageFormatsAsEnglish(t *testing.T) {
	assert.Equal(t, formatAllTexts(locale.English), formatAllTexts(""))
}

func TestArabicSignInMailKeepsASCIIDigits(t *testing.T) {
	assert.Contains(t, locale.Arabic.FormatSignInCode("012345").Body, "\n012345\n")
}

func TestTrialEndingUsesDateInGivenLocation(t *testing.T) {
	endsAt := time.Date(2027, time.January, 31, 22, 0, 0, 0, time.UTC).In(time.FixedZone("UTC+3", 3*60*60))
	assert.Equal(t, "Your Sahar Premium trial ends on 1 February", locale.English.FormatTrialEnding(endsAt).Title)
}

func TestNameIsBidiIsolated(t *testing.T) {
	assert.Equal(t, "\u2068مريم\u2069 is thinking of you", locale.English.FormatFriendNudge("مريم").Title)
}

func TestPlaceholderInNameStaysLiteral(t *testing.T) {
	assert.Contains(t, locale.English.FormatGroupNudge("{group} %s", "Family").Body, "{group} %s")
}

func TestArabicTrialEndingUsesArabicIndicDigits(t *testing.T) {
	endsAt := time.Date(2027, time.June, 17, 0, 0, 0, 0, time.UTC)
	assert.Contains(t, locale.Arabic.FormatTrialEnding(endsAt).Title, "١٧ يونيو")
}
