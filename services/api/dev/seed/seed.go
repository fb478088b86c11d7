package seed

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"sahar/api/dev/fakestore"
	"sahar/api/internal/contract"
	"sahar/api/internal/database"
	"sahar/api/internal/httpapi"
	"sahar/api/internal/rules"
)

const (
	day23Email = "day23@example.com"
	day80Email = "day80@example.com"
	// decadeEmail is created last, so its journey marks a complete seed.
	decadeEmail     = "decade@example.com"
	decadeDayCount  = 3650
	companionDomain = "@seed.example.com"
)

// Login is a test login.
type Login struct {
	Email       string `json:"email"`
	Description string `json:"description"`
}

// Logins lists the test logins. The first has no account until it signs in.
var Logins = []Login{
	{"new@example.com", "New user, starts at onboarding"},
	{day23Email, "Day 23 with a frozen day, friends and a request"},
	{day80Email, "Day 80 with Premium and groups"},
	{decadeEmail, "Day 3,650"},
}

// seeder keeps the first error, after which its methods do nothing.
type seeder struct {
	httpapi.Services
	store *fakestore.Store
	err   error
}

// Run creates the test logins. It leaves a seed of today's UTC date untouched and replaces an older
// one, so that each login matches its description.
func Run(ctx context.Context, services httpapi.Services, store *fakestore.Store) error {
	db := services.Auth.DB.WithContext(ctx)
	isCurrent, err := database.QueryValue[bool](db, `
		SELECT EXISTS (SELECT FROM users JOIN journeys ON user_id = id WHERE email = ? AND start_date = ?)`,
		decadeEmail, rules.DateOf(services.Auth.Now())-decadeDayCount+1)
	if err != nil || isCurrent {
		return err
	}
	staleIDs, err := database.QueryRows[uuid.UUID](db, `SELECT id FROM users WHERE email IN ? OR email LIKE ?`,
		[]string{day23Email, day80Email, decadeEmail}, "%"+companionDomain)
	s := &seeder{Services: services, store: store, err: err}
	for _, staleID := range staleIDs {
		s.runStep(func() error { return s.Accounts.DeleteAccount(ctx, staleID) })
	}
	friends := s.seedDay23(ctx)
	s.seedDay80(ctx, friends)
	s.createUser(ctx, decadeEmail, "Ibrahim", append(ListGoals(decadeDayCount-1), 40))
	return s.err
}

func (s *seeder) runStep(step func() error) {
	if s.err == nil {
		s.err = step()
	}
}

func (s *seeder) createUser(ctx context.Context, email, name string, counts []int) (user User) {
	s.runStep(func() (err error) {
		user, err = CreateUser(ctx, s.Services, UserSpec{Email: email, DisplayName: name, Counts: counts})
		return err
	})
	return user
}

func (s *seeder) createCompanion(ctx context.Context, name string, counts []int) User {
	return s.createUser(ctx, strings.ToLower(name)+companionDomain, name, counts)
}

func (s *seeder) requestFriend(ctx context.Context, requester, addressee User) {
	s.runStep(func() error {
		_, err := s.Circles.RequestFriend(ctx, requester.ID, addressee.FriendCode)
		return err
	})
}

func (s *seeder) createFriendships(ctx context.Context, user User, friends []User) {
	for _, friend := range friends {
		s.requestFriend(ctx, user, friend)
		s.requestFriend(ctx, friend, user)
	}
}

// seedDay23 returns the user's five friends, of whom two are done.
func (s *seeder) seedDay23(ctx context.Context) []User {
	counts := append(ListGoals(22), 64)
	for index, surplus := range []int{8, 3, 0, 15, 0, 26, 5, 0, 11, 45, 0, 7, 33, 0, 12, 25, 0, 18, -85, 10, 4, 21} {
		counts[index] += surplus
	}
	user := s.createUser(ctx, day23Email, "Amina", counts)

	bilalCounts := append(ListGoals(14), 30)
	bilalCounts[4] = 0
	hana := s.createCompanion(ctx, "Hana", append(ListGoals(4), 0))
	friends := []User{
		s.createCompanion(ctx, "Bilal", bilalCounts),
		hana,
		s.createCompanion(ctx, "Idris", append(ListGoals(71), 180)),
		s.createCompanion(ctx, "Maryam", ListGoals(33)),
		s.createCompanion(ctx, "Yusuf", append(ListGoals(9), 70)),
	}
	s.createFriendships(ctx, user, friends)
	s.requestFriend(ctx, s.createCompanion(ctx, "Safiya", []int{25, 12}), user)
	s.runStep(func() error { return s.Nudges.NudgeFriend(ctx, user.ID, hana.ID) })
	return friends
}

// seedDay80 gives the user a group of 24, of whom 18 are done, and a small one.
func (s *seeder) seedDay80(ctx context.Context, friends []User) {
	owner := s.createUser(ctx, day80Email, "Yahya", ListGoals(80))
	s.createFriendships(ctx, owner, friends[:3])
	s.runStep(func() error {
		receipt, err := s.store.IssueReceipt(fakestore.Order{
			StoreAccount: owner.ID.String(), PlanID: "yearly",
			PurchasedAt: new(s.Billing.Now().AddDate(0, 0, -60)), InTrial: new(false),
		}, s.Billing.Now())
		if err == nil {
			_, err = s.Billing.SubmitReceipt(ctx, owner.ID, contract.ReceiptSubmission{Receipt: receipt.Receipt})
		}
		return err
	})
	var members []User
	for _, name := range []string{"Hamza", "Nadia", "Tariq"} {
		members = append(members, s.createCompanion(ctx, name, append(ListGoals(6), 10)))
	}
	for index, name := range strings.Fields("Aisha Ali Dawud Fatima Harun Jamila Khadija Layla Musa Omar Rania Salim Sumayya Zaid Zaynab") {
		members = append(members, s.createCompanion(ctx, name, ListGoals(index+3)))
	}
	s.createGroup(ctx, owner, "Family", members[2:5])
	s.createGroup(ctx, owner, "Masjid An-Nur", append(members, friends...))
}

func (s *seeder) createGroup(ctx context.Context, owner User, name string, members []User) {
	s.runStep(func() error {
		group, err := s.Groups.CreateGroup(ctx, owner.ID, name)
		for _, member := range members {
			if err == nil {
				_, err = s.Groups.JoinGroup(ctx, member.ID, group.InviteCode)
			}
		}
		return err
	})
}
