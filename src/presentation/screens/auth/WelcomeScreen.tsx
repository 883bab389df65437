import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { BrandHeaderLayout } from '../../components/auth/BrandHeaderLayout';
import { SignInSteps } from '../../components/auth/SignInSteps';
import { Button, Column, Row, Typography } from '../../components/common';
import { startGuestSession } from '../../redux/sessionSlice';

const SIGN_UP_TEXT = {
  title: 'Create your account',
  question: 'Have an account?',
  switchLabel: 'Sign in',
};
const SIGN_IN_TEXT = {
  title: 'Welcome back',
  question: 'New to Fanfold?',
  switchLabel: 'Sign up',
};

export function WelcomeScreen() {
  const dispatch = useDispatch();
  const [isSigningUp, setIsSigningUp] = useState(true);
  const { title, question, switchLabel } = isSigningUp
    ? SIGN_UP_TEXT
    : SIGN_IN_TEXT;

  return (
    <BrandHeaderLayout>
      <SignInSteps
        title={title}
        hasRoleChoice={isSigningUp}
        emailStepFooter={
          <Column>
            <Row justify="center" wrap>
              <Typography variant="footnote" color="textSecondary">
                {question}
              </Typography>
              <Button
                label={switchLabel}
                variant="link"
                size="small"
                onPress={() => setIsSigningUp(!isSigningUp)}
              />
            </Row>
            <Button
              label="Browse shops first"
              variant="link"
              onPress={() => dispatch(startGuestSession())}
            />
          </Column>
        }
      />
    </BrandHeaderLayout>
  );
}
