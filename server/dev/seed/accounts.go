package seed

import (
	"context"
	"fmt"

	"jianlin/server/api"
	"jianlin/server/internal/modules/account"
	"jianlin/server/internal/modules/policy"
	"jianlin/server/internal/platform/identity"
)

type demoAccounts struct {
	Logins map[string]struct {
		Nickname, Phone, Email, Password string
		Role                             identity.Role
	}
	// Authors are the nicknames of members who write demo content and cannot sign in.
	Authors []string
}

func seedAccounts(_ context.Context, environment environment) error {
	accounts, err := readData[demoAccounts](environment, "accounts.json")
	if err != nil {
		return err
	}
	policyVersion, err := policy.GetLatestVersionNumber(environment.tx)
	if err != nil {
		return err
	}
	buildUser := func(nickname string) account.User {
		user := account.NewUser(policyVersion)
		user.Nickname, user.CreatedAt = nickname, environment.clock.Now().AddDate(-1, 0, 0)
		return user
	}

	users := api.MapItems(accounts.Authors, buildUser)
	for _, login := range accounts.Logins {
		passwordHash, err := account.HashPassword(login.Password)
		if err != nil {
			return err
		}
		user := buildUser(login.Nickname)
		user.Phone, user.Email, user.PasswordHash, user.Role = api.OmitZero(login.Phone), &login.Email, &passwordHash, login.Role
		users = append(users, user)
	}
	return environment.tx.Create(users).Error
}

// findAccount returns the demo account with the nickname, as a caller for identity.WithUser.
func findAccount(environment environment, nickname string) (identity.User, error) {
	var user account.User
	if err := environment.tx.Take(&user, "nickname = ?", nickname).Error; err != nil {
		return identity.User{}, fmt.Errorf("find demo account %q: %w", nickname, err)
	}
	return identity.User{ID: user.ID, Role: user.Role, HasAcceptedPolicy: true}, nil
}
