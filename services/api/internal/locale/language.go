// Package locale selects a user's language and formats the text of mail and push notifications.
package locale

import "golang.org/x/text/language"

// Language is a supported BCP 47 language tag. Any other value formats as English.
type Language string

// The supported languages.
const (
	English Language = "en"
	Arabic  Language = "ar"
)

var (
	// Both lists have the same order; index 0 is the fallback.
	supportedLanguages = []Language{English, Arabic}
	matcher            = language.NewMatcher([]language.Tag{language.English, language.Arabic})
)

// Match returns the best language for the first preference that names a supported one, or English.
// Each preference is a language tag or an Accept-Language header value.
func Match(preferences ...string) Language {
	_, index := language.MatchStrings(matcher, preferences...)
	return supportedLanguages[index]
}
